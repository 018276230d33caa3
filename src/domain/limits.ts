/** Maximum text lengths in code points. A test compares them with the OpenAPI file. */
export const TEXT_LIMITS = {
  inboxItemText: 2000,
  taskTitle: 200,
  goalTitle: 120,
  goalNote: 5000,
  commentBody: 5000,
  contextName: 60,
  calendarKeyword: 120,
  placeLabel: 60,
  addressQuery: 200,
  displayName: 60,
  feedbackText: 5000,
} as const;
