/** Studio Assist images that one subscription can generate in one monthly period. */
export const ASSIST_QUOTA = 80;

export const MAX_PROMPT_LENGTH = 1000;
export const MAX_REPORT_NOTE_LENGTH = 500;
export const MAX_UPLOAD_BYTES = 8 * 1024 * 1024;
export const MAX_UPLOAD_SIDE_PX = 2048;

/** Shorter than the app's polling timeout, so no job finishes after the app has stopped polling. */
export const JOB_TIMEOUT_MS = 80_000;
