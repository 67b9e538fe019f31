/** Only a browser has a tab to name. */
export const PageTitle = (_props: { title: string }) => null;
