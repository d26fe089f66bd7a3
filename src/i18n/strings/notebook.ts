import { defineStrings } from "../defineStrings";

export const notebook = defineStrings({ en: {}, fr: {}, es: {} });
