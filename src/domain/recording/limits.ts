/** A longer interval between two packets is a dropout, and a reading this old has expired. */
export const MAX_PACKET_INTERVAL_S = 3;

/** No runner is faster. */
export const MAX_SPEED_MPS = 12.5;
