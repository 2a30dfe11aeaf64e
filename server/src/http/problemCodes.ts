/** The HTTP status of each stable error code. The app translates the codes. */
export const PROBLEM_STATUSES = {
  invalid_input: 400,
  invalid_image: 400,
  unauthorized: 401,
  invalid_id_token: 401,
  forbidden: 403,
  account_suspended: 403,
  profile_incomplete: 403,
  not_attending: 403,
  removed_from_event: 403,
  not_found: 404,
  event_full: 409,
  event_cancelled: 409,
  event_ended: 409,
  host_cannot_leave: 409,
  capacity_below_attendee_count: 409,
  conflict: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;

export type ProblemCode = keyof typeof PROBLEM_STATUSES;
