/** One member's end of a date or an audio room. */
export interface CallSeat {
  muted: boolean;
  interrupted: boolean;
  weak: boolean;
  /** When each kind of contact was really lost, while it is. */
  socketLostAt: Date | null;
  lineLostAt: Date | null;
}

export const callSeatFields = {
  muted: Boolean,
  interrupted: Boolean,
  weak: Boolean,
  socketLostAt: Date,
  lineLostAt: Date,
};
