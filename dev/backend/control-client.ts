/** `pending` holds each job until another outcome is selected or the job times out. */
export const ASSIST_OUTCOMES = ["done", "pending", "blocked", "failed"] as const;
export type AssistOutcome = (typeof ASSIST_OUTCOMES)[number];

interface AssistControls {
  readonly outcome?: AssistOutcome;
  /** Images used in the current period, from 0 to the quota. */
  readonly assistUsed?: number;
}

/** Changes how the dev backend treats one fake subscription, whether or not it is linked yet. */
export async function setAssistControls(
  apiUrl: string,
  subscriptionId: string,
  controls: AssistControls,
): Promise<void> {
  const response = await fetch(
    `${apiUrl}/dev/subscriptions/${encodeURIComponent(subscriptionId)}`,
    {
      method: "PATCH",
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify(controls),
    },
  );
  if (!response.ok) throw new Error(`the dev control endpoint returned HTTP ${response.status}`);
}
