import { randomUUID } from 'node:crypto';
import type { Device, Session, User } from '@defray/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { LessThan, Not } from 'typeorm';
import { Clock, MINUTE_MS, DAY_MS } from '../platform/clock';
import { Database } from '../platform/database/database';
import { Jobs } from '../platform/jobs/jobs';
import { refuse } from '../platform/refused';
import { describeDevice } from './device-name';
import { SessionEntity } from './session.entity';
import { REFRESH_LIFE_MS, Tokens } from './tokens';
import { UserEntity } from './user.entity';

/** Refreshes this close together come from tabs of one browser, and all get the same new token. */
const TOGETHER_MS = MINUTE_MS;
/** However much it is used, so that a stolen token does not last for ever. */
const SESSION_LIFE_MS = 180 * DAY_MS;

@Injectable()
export class SessionsService implements OnModuleInit {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly jobs: Jobs,
    private readonly tokens: Tokens,
  ) {}

  onModuleInit() {
    this.jobs.every('forget expired sessions', DAY_MS, () =>
      this.db.manager.delete(SessionEntity, { rotatedAt: LessThan(this.clock.after(-REFRESH_LIFE_MS)) }),
    );
  }

  async start(user: User, userAgent = ''): Promise<Session> {
    const now = this.clock.now();
    const session = {
      id: randomUUID(),
      userId: user.id,
      nonce: randomUUID(),
      previousNonce: null,
      device: userAgent.slice(0, 300),
      rotatedAt: now,
      createdAt: now,
    };
    await this.db.manager.insert(SessionEntity, session);
    return this.present(session, user);
  }

  async refresh(refreshToken: string): Promise<Session> {
    const { sid, nonce } = this.tokens.refresh.read(refreshToken) ?? refuse('unauthenticated');
    const session = (await this.db.transaction(() => this.rotate(sid, nonce))) ?? refuse('unauthenticated');
    return this.present(session, await this.db.manager.findOneByOrFail(UserEntity, { id: session.userId }));
  }

  /** This device first, then the others by their last use. */
  async devicesOf(userId: string, currentId: string): Promise<Device[]> {
    const sessions = await this.db.manager.find(SessionEntity, { where: { userId }, order: { rotatedAt: 'DESC' } });
    const devices = sessions.map(async ({ id, device, createdAt, rotatedAt }) => ({
      ...(await describeDevice(device)),
      id,
      current: id === currentId,
      signedInAt: createdAt.toISOString(),
      seenAt: rotatedAt.toISOString(),
    }));
    return (await Promise.all(devices)).sort((a, b) => Number(b.current) - Number(a.current));
  }

  async end(id: string, userId?: string): Promise<void> {
    await this.db.manager.delete(SessionEntity, userId ? { id, userId } : { id });
  }

  async endAllOf(userId: string, exceptId?: string): Promise<void> {
    await this.db.manager.delete(SessionEntity, exceptId ? { userId, id: Not(exceptId) } : { userId });
  }

  /**
   * A token stays good until its successor is used, because the reply that carried the successor may have been lost.
   * Any other old token means that two parties hold the session, which ends it.
   */
  private async rotate(id: string, nonce: string) {
    const session = await this.db.manager.findOne(SessionEntity, {
      where: { id },
      lock: { mode: 'pessimistic_write' },
    });
    const isKnown = nonce === session?.nonce || nonce === session?.previousNonce;
    if (!isKnown || session.createdAt < this.clock.after(-SESSION_LIFE_MS)) {
      await this.end(id);
      return undefined;
    }
    if (nonce === session.previousNonce && session.rotatedAt > this.clock.after(-TOGETHER_MS)) return session;

    const rotation = { nonce: randomUUID(), previousNonce: nonce, rotatedAt: this.clock.now() };
    await this.db.manager.update(SessionEntity, { id }, rotation);
    return { ...session, ...rotation };
  }

  private present({ id: sid, nonce }: SessionEntity, { id, email, displayName }: User): Session {
    return {
      accessToken: this.tokens.access.issue({ sub: id, sid }),
      refreshToken: this.tokens.refresh.issue({ sid, nonce }),
      user: { id, email, displayName },
    };
  }
}
