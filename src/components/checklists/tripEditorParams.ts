import type { RootRoutes } from "../../types/navigation";

/** With `checklistId`, a new trip starts with that template chosen. */
export type TripEditorParams = NonNullable<RootRoutes["TripEditor"]> & { checklistId?: string };
