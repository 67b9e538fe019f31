import { Column, Entity, PrimaryColumn } from 'typeorm';

/** One signed-in device. Its refresh token carries `nonce` under the server's signature, so a stolen row is no token. */
@Entity('sessions')
export class SessionEntity {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') userId!: string;
  @Column('uuid') nonce!: string;
  @Column('uuid', { nullable: true }) previousNonce!: string | null;
  /** Its User-Agent. */
  @Column('text') device!: string;
  @Column('timestamptz') rotatedAt!: Date;
  @Column('timestamptz') createdAt!: Date;
}
