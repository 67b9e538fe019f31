export interface SoakRun {
  seed: number;
  /** How many of the soak's `unit`. */
  count: number;
}

/** A test too long for CI. It starts and stops its own servers, on PostgreSQL if DATABASE_URL is set. */
export interface Soak {
  unit: string;
  /** By default. */
  count: number;
  /** Throws on a fault, and otherwise gives its figures. */
  run(run: SoakRun): Promise<Record<string, number | string>>;
}
