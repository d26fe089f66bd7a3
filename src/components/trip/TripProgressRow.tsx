import type { ReactNode } from "react";
import type { TripRoutes, TripTabProps } from "../../types/navigation";

export default function TripProgressRow(_props: TripTabProps & { onOpen(tab: keyof TripRoutes): void }): ReactNode {
	return null;
}
