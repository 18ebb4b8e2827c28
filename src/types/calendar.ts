export interface CalendarEvent {
  title: string;
  notes: string;
  location: string;
  startAt: number;
  endAt: number;
  isAllDay: boolean;
}

export interface Calendar {
  /** Opens the system's prefilled event form. Android does not report whether the user saved it. */
  addEvent(event: CalendarEvent): Promise<void>;
}
