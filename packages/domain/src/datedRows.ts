import type { Day } from '@tsumoru/schema';
import { groupBy, memoizeByReference } from './collections';
import { getMonth } from './days';
import { getPartition, listPartitionRows, type Partition, type Table } from './table';

interface DatedRow {
  date: Day;
}

const groupRowsByDay = memoizeByReference(<T extends DatedRow>(partition: Partition<T>) =>
  groupBy(listPartitionRows(partition), (row) => row.date),
);

/** In unspecified order. `table` must be partitioned by month. */
export function listDayRows<T extends DatedRow>(table: Table<T>, day: Day): readonly T[] {
  return groupRowsByDay(getPartition(table, getMonth(day))).get(day) ?? [];
}
