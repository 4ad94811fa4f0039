export * from './calendarDay.ts';
export * from './validity.ts';
