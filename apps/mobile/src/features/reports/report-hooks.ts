import type { CustomerReport, DriverPerformance, DriverReport, Earning, SummaryReport } from '@fleet/contract/reports';
import { addDays, type DateRange } from '@fleet/domain/calendar';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { unwrap } from '../../api/unwrap';
import { useFormat } from '../../format/use-format';
import { useApi } from '../../session/session-hooks';
import { useShareDownload } from '../../session/use-share-download';

/** The last `dayCount` local dates, including today. It moves on at midnight. */
export function useRecentDateRange(dayCount: number): DateRange {
  const { today } = useFormat();
  return { startDate: addDays(today, 1 - dayCount), endDate: today };
}

export function useSummaryReportQuery(range: DateRange): UseQueryResult<SummaryReport> {
  const api = useApi();
  return useQuery({
    queryKey: ['trip', 'report', 'summary', range],
    queryFn: () => unwrap(api.GET('/reports/summary', { params: { query: range } })),
  });
}

export function useTodaySummaryQuery(): UseQueryResult<SummaryReport> {
  return useSummaryReportQuery(useRecentDateRange(1));
}

/** Keeps the previous period's rows while the next one loads, so that the table does not flash. */
export function useDriverReportQuery(range: DateRange): UseQueryResult<DriverReport> {
  const api = useApi();
  return useQuery({
    queryKey: ['trip', 'report', 'drivers', range],
    queryFn: () => unwrap(api.GET('/reports/drivers', { params: { query: range } })),
    placeholderData: keepPreviousData,
  });
}

export function useCustomerReportQuery(range: DateRange, isEnabled: boolean): UseQueryResult<CustomerReport> {
  const api = useApi();
  return useQuery({
    queryKey: ['trip', 'report', 'customers', range],
    queryFn: () => unwrap(api.GET('/reports/customers', { params: { query: range } })),
    enabled: isEnabled,
  });
}

export function useDriverPerformanceQuery(driverId: string, range: DateRange): UseQueryResult<DriverPerformance> {
  const api = useApi();
  return useQuery({
    queryKey: ['trip', 'report', 'performance', driverId, range],
    queryFn: () => unwrap(api.GET('/drivers/{id}/performance', { params: { path: { id: driverId }, query: range } })),
  });
}

export function useEarningsQuery(driverId: string, range: DateRange): UseInfiniteQueryResult<Earning[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['trip', 'report', 'earnings', driverId, range],
    queryFn: ({ pageParam }: { pageParam: string | undefined }) =>
      unwrap(
        api.GET('/drivers/{id}/earnings', {
          params: { path: { id: driverId }, query: { ...range, cursor: pageParam } },
        }),
      ),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}

/** Downloads the CSV file and opens the share sheet. */
export function useExportMutation(range: DateRange): UseMutationResult<void, Error, 'pay' | 'trips'> {
  const shareDownload = useShareDownload();
  return useMutation({
    mutationFn: (kind) =>
      shareDownload({
        path: `/reports/${kind}.csv?startDate=${range.startDate}&endDate=${range.endDate}`,
        fileName: `${kind}_${range.startDate}_${range.endDate}.csv`,
        mimeType: 'text/csv',
      }),
  });
}
