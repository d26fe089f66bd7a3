import { defineStrings } from "../defineStrings";

export const fieldGuide = defineStrings({ en: {}, fr: {}, es: {} });
