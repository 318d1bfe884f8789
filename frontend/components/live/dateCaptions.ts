/** What Leave and Report lead to. With the socket down the app cannot be sure, so it promises nothing. */
export function dateCaptions(flowing: boolean, connected: boolean): { leave: string; report: string } {
  if (!connected) {
    return {
      leave: 'Leave stops your microphone at once.',
      report: "A report is sent when you're back online.",
    };
  }
  return {
    leave: flowing ? 'Leave shows both profiles.' : 'Leave ends the date at once.',
    report: 'Report keeps your profile hidden.',
  };
}
