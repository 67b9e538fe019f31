import { REFUSALS } from '@defray/core';
import { mapValues } from 'es-toolkit';

export default mapValues(REFUSALS, ([, text]): string => text);
