import {
  importFieldSchema,
  MULTI_COLUMN_FIELDS,
  type ColumnMapping,
  type ImportField,
} from '@fleet/contract/trip-imports';
import { splitWords } from '../gazetteer/address-words.ts';

const PICKUP_PREFIXES = ['pickup', 'origin', 'from', 'src', 'source'];
const DROPOFF_PREFIXES = ['', 'dropoff', 'delivery', 'destination', 'dest', 'dst', 'to', 'shipping'];
const ADDRESS_PARTS = [
  'address',
  'address1',
  'address2',
  'street',
  'housenumber',
  'city',
  'zip',
  'postcode',
  'postalcode',
];
const LATITUDE_NAMES = ['lat', 'latitude', 'latitud'];
const LONGITUDE_NAMES = ['lng', 'lon', 'long', 'longitude', 'longitud'];

function combineWords(prefixes: string[], suffixes: string[]): string[] {
  return prefixes.flatMap((prefix) => suffixes.map((suffix) => prefix + suffix));
}

const COLUMN_KEYS_BY_FIELD: Record<ImportField, string[]> = {
  pickupAddress: ['pickup', 'origin', 'origen', 'retiro', ...combineWords(PICKUP_PREFIXES, ADDRESS_PARTS)],
  pickupLat: combineWords(PICKUP_PREFIXES, LATITUDE_NAMES),
  pickupLng: combineWords(PICKUP_PREFIXES, LONGITUDE_NAMES),
  dropoffAddress: ['dropoff', 'destination', 'destino', 'direccion', ...combineWords(DROPOFF_PREFIXES, ADDRESS_PARTS)],
  dropoffLat: combineWords(DROPOFF_PREFIXES, LATITUDE_NAMES),
  dropoffLng: combineWords(DROPOFF_PREFIXES, LONGITUDE_NAMES),
  date: ['date', 'day', 'pickupdate', 'deliverydate', 'fecha'],
  windowStart: [
    ...combineWords(['', 'pickup', 'time'], ['window', 'windowstart', 'windowfrom']),
    ...['start', 'starttime', 'pickupstart', 'pickuptime', 'earliest', 'desde'],
  ],
  windowEnd: [
    ...combineWords(['', 'pickup', 'time'], ['windowend', 'windowto']),
    ...['end', 'endtime', 'pickupend', 'pickupby', 'until', 'latest', 'hasta'],
  ],
  deliverBy: ['deliverby', 'deadline', 'deliverydeadline', 'due'],
  customerName: [
    'cliente',
    'nombre',
    ...combineWords(['', 'customer', 'client', 'recipient', 'contact'], ['', 'name']),
  ],
  customerPhone: combineWords(
    ['', 'customer', 'recipient', 'contact'],
    ['phone', 'phonenumber', 'telephone', 'tel', 'mobile', 'telefono'],
  ),
  notes: ['notes', 'note', 'comments', 'comment', 'instructions', 'notas', 'observaciones'],
  proofRequired: ['proof', 'proofrequired', 'proofofdelivery', 'pod'],
  feeMinor: ['fee', 'price', 'amount', 'charge', 'deliveryfee', 'precio', 'tarifa'],
  driverPayMinor: ['driverpay', 'pay', 'payout', 'driverfee'],
};

const BUILT_IN_FIELD_BY_COLUMN_KEY = new Map(
  importFieldSchema.options.flatMap((field) => COLUMN_KEYS_BY_FIELD[field].filter(Boolean).map((key) => [key, field])),
);

/** The field of each column, by column index. `null` leaves the column out. */
export type ColumnFields = (ImportField | null)[];

/** An organisation's earlier choices by column key. */
export type RememberedFields = Map<string, ImportField | null>;

/** Equal for "Drop-off address", "DROPOFF_ADDRESS" and "dropoffAddress". */
export function getColumnKey(name: string): string {
  return splitWords(name).join('');
}

export function findColumnField(name: string, rememberedFields: RememberedFields): ImportField | null {
  const rememberedField = rememberedFields.get(getColumnKey(name));
  if (rememberedField !== undefined) return rememberedField;
  const nameWithoutRemark = name.replace(/\([^()]*\)$/, '');
  return BUILT_IN_FIELD_BY_COLUMN_KEY.get(getColumnKey(nameWithoutRemark)) ?? null;
}

/** Of several columns with a single-column field, a chosen one or else the first keeps it. */
export function mapColumns(
  columnNames: string[],
  chosenMapping: ColumnMapping,
  rememberedFields: RememberedFields,
): ColumnFields {
  const chosenFields = new Map(Object.entries(chosenMapping));
  const fields = columnNames.map((name) =>
    chosenFields.has(name) ? (chosenFields.get(name) ?? null) : findColumnField(name, rememberedFields),
  );
  return fields.map((field, index) => {
    if (field === null || MULTI_COLUMN_FIELDS.includes(field)) return field;
    const chosenIndex = columnNames.findIndex((name) => chosenFields.get(name) === field);
    return index === (chosenIndex === -1 ? fields.indexOf(field) : chosenIndex) ? field : null;
  });
}
