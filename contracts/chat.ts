export interface ChatEvents {
  'match:created': { matchId: string };
}
