import type { DayRange } from '@/domain/day';
import { loadReport } from '@/services/reports/report';
import { saveReport, saveSummary, type NewReport } from '@/services/reports/saved';
import { findReport, listReports } from '@/storage/queries/reports';
import { diaryQuery, useAction, useDiaryQuery } from './query';

export function periodReportQuery({ from, to }: DayRange) {
  return diaryQuery({
    key: ['period-report', from, to],
    reads: ['entries', 'products', 'periods', 'settings'],
    load: (session) => loadReport(session, { from, to }),
    keepPrevious: true,
    gcTime: 0,
  });
}

/** While another range loads the last report stays, so take the dates from the report itself. */
export function usePeriodReport(range: DayRange) {
  return useDiaryQuery(periodReportQuery(range));
}

export function useSavedReports() {
  return useDiaryQuery({
    key: ['saved-reports'],
    reads: ['reports', 'settings'],
    load: ({ diary }) => diary.read(listReports),
  });
}

export function useSavedReport(id: string) {
  return useDiaryQuery({
    key: ['saved-report', id],
    reads: ['reports', 'settings'],
    load: ({ diary }) => diary.read((db) => findReport(db, id)),
    gcTime: 0,
  });
}

export function useSavedPdf(pdfPath: string) {
  return useDiaryQuery({
    key: ['saved-pdf', pdfPath],
    reads: [],
    load: ({ diary }) => diary.files.read(pdfPath),
    gcTime: 0,
  });
}

export function useSaveReport() {
  return useAction((session, report: NewReport) => saveReport(session, report, new Date()));
}

export function useSaveSummary() {
  return useAction((session, { range, text }: { range: DayRange; text: string }) =>
    saveSummary(session, range, text, new Date()),
  );
}
