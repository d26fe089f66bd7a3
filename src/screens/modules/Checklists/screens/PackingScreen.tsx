import type { ReactNode } from "react";
import type { TripTabProps } from "../../../../types/navigation";

export default function PackingScreen(_props: TripTabProps): ReactNode {
	return null;
}
