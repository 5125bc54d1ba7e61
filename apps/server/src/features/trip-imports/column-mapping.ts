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

function combine(prefixes: string[], suffixes: string[]): string[] {
  return prefixes.flatMap((prefix) => suffixes.map((suffix) => prefix + suffix));
}

const COLUMN_KEYS_BY_FIELD: Record<ImportField, string[]> = {
  pickupAddress: ['pickup', 'origin', 'origen', 'retiro', ...combine(PICKUP_PREFIXES, ADDRESS_PARTS)],
  pickupLat: combine(PICKUP_PREFIXES, LATITUDE_NAMES),
  pickupLng: combine(PICKUP_PREFIXES, LONGITUDE_NAMES),
  dropoffAddress: ['dropoff', 'destination', 'destino', 'direccion', ...combine(DROPOFF_PREFIXES, ADDRESS_PARTS)],
  dropoffLat: combine(DROPOFF_PREFIXES, LATITUDE_NAMES),
  dropoffLng: combine(DROPOFF_PREFIXES, LONGITUDE_NAMES),
  date: ['date', 'day', 'pickupdate', 'deliverydate', 'fecha'],
  windowStart: [
    ...combine(['', 'pickup', 'time'], ['window', 'windowstart', 'windowfrom']),
    ...['start', 'starttime', 'pickupstart', 'pickuptime', 'earliest', 'desde'],
  ],
  windowEnd: [
    ...combine(['', 'pickup', 'time'], ['windowend', 'windowto']),
    ...['end', 'endtime', 'pickupend', 'pickupby', 'until', 'latest', 'hasta'],
  ],
  deliverBy: ['deliverby', 'deadline', 'deliverydeadline', 'due'],
  customerName: ['cliente', 'nombre', ...combine(['', 'customer', 'client', 'recipient', 'contact'], ['', 'name'])],
  customerPhone: combine(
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

/** The field of each column. Of several columns with a single-column field, a chosen one or else the first keeps it. */
export function mapColumns(
  columnNames: string[],
  chosenMapping: ColumnMapping,
  rememberedFields: RememberedFields,
): (ImportField | null)[] {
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
