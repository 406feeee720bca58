/** Both ends are included. */
export interface DateRange {
  from: string;
  to: string;
}

export const covers = ({ from, to }: DateRange, date: string): boolean => from <= date && date <= to;
