import type { ReactNode } from "react";
import type { TripTabProps } from "../../../../types/navigation";

export default function GroceryScreen(_props: TripTabProps): ReactNode {
	return null;
}
