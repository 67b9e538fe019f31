import type { Cabin, Minor } from '@defray/core';
import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('fare_policies')
export class FarePolicyEntity {
  @PrimaryColumn('uuid') companyId!: string;
  @Column('text') cabin!: Cabin;
  @Column('integer') marginPercent!: number;
}

@Entity('source_switches')
export class SourceSwitchEntity {
  @PrimaryColumn('uuid') companyId!: string;
  @PrimaryColumn('text') sourceId!: string;
  @Column('boolean') enabled!: boolean;
}

@Entity('sheet_fares')
export class SheetFareEntity {
  @PrimaryColumn('uuid') companyId!: string;
  @PrimaryColumn('integer') position!: number;
  /** An airport's code, or the English name of a city with several: SHA could not tell Shanghai from Hongqiao. */
  @Column('text') from!: string;
  @Column('text') to!: string;
  @Column('text') flightNo!: string;
  @Column('text', { nullable: true }) operatedBy!: string | null;
  @Column('text') departTime!: string;
  @Column('text', { nullable: true }) arriveTime!: string | null;
  @Column('integer', { nullable: true }) arriveDays!: number | null;
  @Column('integer', { nullable: true }) stops!: number | null;
  @Column('date', { nullable: true }) validFrom!: string | null;
  @Column('date', { nullable: true }) validTo!: string | null;
  @Column('text') weekdays!: string;
  @Column('text') platform!: string;
  @Column('bigint') price!: Minor;
  @Column('text') currency!: string;
  @Column('text') cabin!: Cabin;
  @Column('text', { nullable: true }) baggage!: string | null;
  @Column('text', { nullable: true }) refund!: string | null;
}
