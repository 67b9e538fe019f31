import { randomUUID } from 'node:crypto';
import type { User } from '@defray/core';
import { Injectable } from '@nestjs/common';
import { hash, verify } from '@node-rs/argon2';
import { once } from 'es-toolkit';
import { Clock } from '../platform/clock';
import { Database } from '../platform/database/database';
import { onViolation, refuse } from '../platform/refused';
import { pinyinOf } from './pinyin';
import { UserEntity } from './user.entity';

// Keyboards differ in how they encode the same accented or full-width character.
const normalised = (password: string) => password.normalize('NFKC');

@Injectable()
export class AccountsService {
  /** Checked for an unknown email, so that the answer takes as long as for a known one. */
  private readonly decoyHash = once(() => hash(randomUUID()));

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  async create(email: string, password: string, displayName: string): Promise<User> {
    const user = {
      id: randomUUID(),
      email,
      displayName,
      pinyin: await pinyinOf(displayName),
      passwordHash: await hash(normalised(password)),
      createdAt: this.clock.now(),
    };
    await this.db.manager
      .insert(UserEntity, user)
      .catch(onViolation({ users_email: { code: 'email_taken', field: 'email' } }));
    return user;
  }

  async authenticate(email: string, password: string): Promise<User> {
    const user = await this.db.manager.findOneBy(UserEntity, { email });
    const matches = await verify(user?.passwordHash ?? (await this.decoyHash()), normalised(password));
    return user && matches ? user : refuse('wrong_credentials');
  }
}
