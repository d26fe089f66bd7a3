import type { Draft } from "../../../domain/notebook/draft";
import type { ScreenProps } from "../../../types/navigation";

/** The props of a route that DraftResumer can reopen. It alone passes `draft`. */
export type ResumableProps<Route extends "NotebookEntry" | "NotebookEditor"> = ScreenProps<Route> & {
	route: { params?: { entryId?: string; draft?: Draft } };
};
