import { createContext, type ReactNode } from "react";

export type DialogHost = {
	/** Shows a dialog, and resolves to its answer once it has left the screen. */
	present<T>(render: (answer: (value: T) => void) => ReactNode): Promise<T>;
	/** Makes an outlet the topmost. Returns a function that withdraws it. */
	addOutlet(id: string): () => void;
};

export const DialogHostContext = createContext<DialogHost | undefined>(undefined);
export const OpenDialogContext = createContext<{ dialog?: ReactNode; outlet?: string }>({});
