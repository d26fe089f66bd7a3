export type Progress = { step: "records" | "photos" | "journal" | "saving"; done: number; total: number };

/** Awaited before each small piece of work. It lets the screen draw, and stops the work by rejecting. */
export type OnProgress = (progress: Progress) => Promise<void>;
