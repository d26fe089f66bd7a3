import type { ReactNode } from "react";
import { needsPremium } from "../components/tools";
import PremiumScreen from "../screens/modules/Premium/screens/PremiumScreen";
import { useSetting } from "../store/hooks";

type Props = { route: string; children: ReactNode };

/** Shows the Premium screen in a locked route's place, so that buying leaves the camper where they were going. */
export default function PremiumGate({ route, children }: Props): ReactNode {
	const owned = useSetting("premiumOwned");
	return needsPremium(route) && !owned ? <PremiumScreen /> : children;
}
