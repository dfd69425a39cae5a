export interface ThreadRecord {
  id: string;
  siteId: string;
  participantIds: string[];
  /** The same people always share the same thread. */
  participantsKey: string;
  lastPosition: number;
  /** Highest for the site's thread that last had a message. */
  recency: number;
}

export interface ReadMarkRecord {
  userId: string;
  threadId: string;
  readPosition: number;
}

export interface MessageRecord {
  id: string;
  siteId: string;
  wardId: string | null;
  threadId: string;
  position: number;
  fromUserId: string;
  text: string;
  roomId: string | null;
  roomCode: string | null;
  createdAt: number;
  editedAt: number | null;
}
