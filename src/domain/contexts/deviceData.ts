// The data that contexts are matched against. None of it is stored or sent to the server.

/** WGS 84 degrees. */
export interface Coordinates {
  lat: number;
  lng: number;
}

export interface PositionFix extends Coordinates {
  /** The radius of the circle that probably contains the device. */
  accuracyM: number;
  /** Milliseconds since the epoch. */
  timestamp: number;
}

export interface Attendee {
  name: string;
  /** Empty if the calendar has none. */
  email: string;
}

export interface CalendarEvent {
  /** The occurrences of a repeating event share it. */
  id: string;
  title: string;
  /** Milliseconds since the epoch, like `endTimestamp`. */
  startTimestamp: number;
  endTimestamp: number;
  isAllDay: boolean;
  attendees: Attendee[];
}

export interface DeviceContact {
  /** Valid on this device only. */
  id: string;
  /** Never empty. */
  name: string;
  emails: string[];
}
