import { defineStrings } from "../defineStrings";

export const backup = defineStrings({ en: {}, fr: {}, es: {} });
