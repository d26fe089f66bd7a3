import { defineStrings } from "../defineStrings";

export const grocery = defineStrings({ en: {}, fr: {}, es: {} });
