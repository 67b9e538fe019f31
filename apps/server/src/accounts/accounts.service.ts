import { randomUUID } from 'node:crypto';
import type { Account, User } from '@defray/core';
import { Injectable } from '@nestjs/common';
import { hash, verify } from '@node-rs/argon2';
import { once, pick } from 'es-toolkit';
import { Clock } from '../platform/clock';
import { Database } from '../platform/database/database';
import { Attempts } from '../platform/http/attempts';
import type { Call } from '../platform/http/call';
import { onViolation, refuse } from '../platform/refused';
import { refuseIfCommon } from './common-passwords';
import { pinyinOf } from './pinyin';
import { SessionsService } from './sessions.service';
import { UserEntity } from './user.entity';

// Keyboards differ in how they encode the same accented or full-width character.
const normalised = (password: string) => password.normalize('NFKC');

const hashOfNew = (password: string) => refuseIfCommon(password).then(() => hash(normalised(password)));

export type ShownChanges = Partial<Pick<UserEntity, 'displayName' | 'pinyin' | 'emailVerified'>>;

@Injectable()
export class AccountsService {
  /** Checked for an unknown email, so that the answer takes as long as for a known one. */
  private readonly decoyHash = once(() => hash(randomUUID()));

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly attempts: Attempts,
    private readonly sessions: SessionsService,
  ) {}

  async create({ password, ...account }: Omit<Call<'signUp'>['body'], 'inviteCode'>): Promise<User> {
    const user = {
      id: randomUUID(),
      ...account,
      pinyin: await pinyinOf(account.displayName),
      passwordHash: await hashOfNew(password),
      createdAt: this.clock.now(),
    };
    await this.db.manager
      .insert(UserEntity, user)
      .catch(onViolation({ users_email: { code: 'email_taken', field: 'email' } }));
    return user;
  }

  async view(id: string): Promise<Account> {
    const user = await this.db.manager.findOneByOrFail(UserEntity, { id });
    return pick(user, ['id', 'email', 'displayName', 'emailVerified']);
  }

  withEmail(email: string): Promise<UserEntity | null> {
    return this.db.manager.findOneBy(UserEntity, { email });
  }

  async authenticate(email: string, password: string): Promise<User> {
    const user = await this.withEmail(email);
    const matches = await verify(user?.passwordHash ?? (await this.decoyHash()), normalised(password));
    return user && matches ? user : refuse('wrong_credentials');
  }

  /** Before what a borrowed device must not be enough for. */
  checkPassword(id: string, password: string): Promise<void> {
    return this.attempts.countFailure({ [`password of ${id}`]: 10 }, async () => {
      const { passwordHash } = await this.db.manager.findOneByOrFail(UserEntity, { id });
      if (!(await verify(passwordHash, normalised(password)))) refuse('password_wrong', { field: 'currentPassword' });
    });
  }

  /** Signs out whoever knew the old one. */
  async setPassword(id: string, password: string, keptSessionId?: string): Promise<void> {
    const passwordHash = await hashOfNew(password);
    await this.db.transaction(async () => {
      await this.db.manager.update(UserEntity, { id }, { passwordHash });
      await this.sessions.endAllOf(id, keptSessionId);
    });
  }

  /** The caller has renewed the revisions of the user's companies. */
  async update(id: string, changes: ShownChanges): Promise<void> {
    await this.db.manager.update(UserEntity, { id }, changes);
  }

  /** The id takes the email's place, which frees the address and is nothing that anyone can sign in with. */
  async erase(id: string): Promise<void> {
    const blank = { email: id, emailVerified: false, passwordHash: '', phone: null, pushTokens: [], topics: {} };
    await this.db.manager.update(UserEntity, { id }, { ...blank, deleted: true });
    await this.sessions.endAllOf(id);
  }
}
