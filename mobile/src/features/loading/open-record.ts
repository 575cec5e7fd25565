import { createContext } from 'react';

/** The record that is open beside a list, whose row the list marks. */
export const OpenRecordId = createContext<string | undefined>(undefined);
