import { createContext, type ReactElement, type ReactNode } from "react";

export type DialogHost = {
	/**
	 * Shows a dialog, and resolves to its answer once it has left the screen. If another takes its place first, it
	 * resolves to `ifReplaced`, where that is given.
	 */
	present<T>(render: (answer: (value: T) => void) => ReactElement, ifReplaced?: T): Promise<T>;
	/** Makes an outlet the topmost. Returns a function that withdraws it. */
	addOutlet(id: string): () => void;
};

export const DialogHostContext = createContext<DialogHost | undefined>(undefined);
export const OpenDialogContext = createContext<{ dialog?: ReactNode; outlet?: string }>({});
/** Set around a dialog that is to hide, which calls it once it has. */
export const OnHiddenContext = createContext<(() => void) | undefined>(undefined);
