import { screen, userEvent } from '@testing-library/react-native';
import { renderScreen } from '../../testing/render-screen';
import { DataTable } from './data-table';
import type { TableColumn } from './table-columns';
import { Text } from './text';

const ROWS = [
  { name: 'Row Zoe', rate: 10 },
  { name: 'Row Ángel', rate: null },
  { name: 'Row bruno', rate: 9 },
];
const COLUMNS: TableColumn<(typeof ROWS)[number]>[] = [
  { id: 'name', header: 'Name', renderCell: (row) => row.name, getSortValue: (row) => row.name },
  {
    id: 'rate',
    header: 'Rate',
    align: 'right',
    renderCell: (row) => String(row.rate),
    getSortValue: (row) => row.rate,
  },
];

function renderTable(windowSize: 'tablet' | 'phone' = 'tablet') {
  return renderScreen(
    <DataTable
      title="3 rows"
      rows={ROWS}
      columns={COLUMNS}
      getRowId={(row) => row.name}
      renderCompactRow={(row) => <Text>{row.name}</Text>}
    />,
    { windowSize },
  );
}

function listNames() {
  return screen.getAllByText(/^Row /).map((element) => element.children.join(''));
}

it('sorts text ignoring case and accents', async () => {
  await renderTable();

  await userEvent.press(screen.getByRole('button', { name: 'Sort by Name' }));

  expect(listNames()).toEqual(['Row Ángel', 'Row bruno', 'Row Zoe']);
});

it('sorts figures descending first, with missing values last', async () => {
  await renderTable();

  await userEvent.press(screen.getByRole('button', { name: 'Sort by Rate' }));

  expect(listNames()).toEqual(['Row Zoe', 'Row bruno', 'Row Ángel']);
});

it('keeps missing values last when the order is reversed', async () => {
  await renderTable();

  await userEvent.press(screen.getByRole('button', { name: 'Sort by Rate' }));
  await userEvent.press(screen.getByRole('button', { name: 'Sorted by Rate, descending' }));

  expect(listNames()).toEqual(['Row bruno', 'Row Zoe', 'Row Ángel']);
});

it('sorts through a sheet on a phone', async () => {
  await renderTable('phone');

  await userEvent.press(screen.getByRole('button', { name: 'Sort' }));
  await userEvent.press(screen.getByRole('button', { name: 'Name' }));

  expect(listNames()).toEqual(['Row Ángel', 'Row bruno', 'Row Zoe']);
});
