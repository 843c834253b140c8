export const HEARTBEAT_INTERVAL_MS = 30_000;
export const OFFLINE_THRESHOLD_MS = 120_000;
/** The last heartbeats of screens that lose power together are up to one interval apart, plus network and timer jitter. */
export const OUTAGE_SPREAD_MS = HEARTBEAT_INTERVAL_MS + 5_000;
export const PAIRING_CODE_LENGTH = 4;
export const PAIRING_CODE_TTL_MS = 600_000;
export const IDENTIFY_DURATION_MS = 30_000;
/** A player returns to its saved insets this long after the last `calibrate` command. */
export const CALIBRATION_DURATION_MS = 30_000;
export const EVENT_PING_INTERVAL_MS = 20_000;
/** This many plays always fit in the 4,096 bytes of a socket message. */
export const MAX_PLAYS_PER_MESSAGE = 24;

/** The WebSocket close code for a missing, expired or revoked token. */
export const UNAUTHORIZED_CLOSE_CODE = 4401;

export const PLAYER_COMMAND_NAMES = Object.freeze(['restart', 'identify', 'stop-identify', 'calibrate', 'stop-calibrate', 'screenshot']);
