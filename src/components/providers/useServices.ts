import { createContext, use } from "react";
import type { Services } from "../../services";
import type { PurchaseService } from "../../services/purchase";

export type RunningServices = Services & { purchase: PurchaseService };

export const ServicesContext = createContext<RunningServices | undefined>(undefined);

export function useServices(): RunningServices {
	const services = use(ServicesContext);
	if (!services) throw new Error("useServices needs a ServicesProvider");
	return services;
}
