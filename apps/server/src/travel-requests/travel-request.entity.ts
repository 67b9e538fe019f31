import type { Leg, Minor } from '@defray/core';
import { Column, Entity } from 'typeorm';
import { CompanyRecord } from '../platform/database/company-record';

/** A trip's own part. Its purpose, dates, travellers and estimate are on the document that has the same id. */
@Entity('travel_requests')
export class TravelRequestEntity extends CompanyRecord {
  @Column('text', { array: true }) cities!: string[];
  @Column('jsonb') legs!: Leg[];
  @Column('bigint') otherCosts!: Minor;
  /** Unless it was chosen by hand, a draft's follows the charge-to person. Submitting settles it. */
  @Column('uuid', { nullable: true }) deptId!: string | null;
  @Column('boolean') deptByHand!: boolean;
  @Column('uuid', { nullable: true }) projectId!: string | null;
  /** The files of the legs' quotes, by which a file finds the trips that hold it. */
  @Column('uuid', { array: true }) screenshotIds!: string[];
}
