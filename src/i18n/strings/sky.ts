import { defineStrings } from "../defineStrings";

export const sky = defineStrings({ en: {}, fr: {}, es: {} });
