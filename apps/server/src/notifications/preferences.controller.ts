import { Controller, Ip } from '@nestjs/common';
import { Input, Serves, type Call, type Reply } from '../platform/http/call';
import { PreferencesService } from './preferences.service';

@Controller()
export class PreferencesController {
  constructor(private readonly preferences: PreferencesService) {}

  @Serves('getPreferences')
  get(@Input() { caller }: Call<'getPreferences'>): Reply<'getPreferences'> {
    return this.preferences.of(caller.userId);
  }

  @Serves('updatePreferences')
  async update(@Input() { caller, body }: Call<'updatePreferences'>): Reply<'updatePreferences'> {
    await this.preferences.update(caller.userId, body);
    return this.preferences.of(caller.userId);
  }

  @Serves('sendPhoneCode')
  async sendCode(@Input() { caller, body }: Call<'sendPhoneCode'>, @Ip() address: string): Reply<'sendPhoneCode'> {
    return { phone: await this.preferences.sendPhoneCode(caller.userId, address, body.phone, body.region) };
  }

  @Serves('verifyPhone')
  async verify(@Input() { caller, body }: Call<'verifyPhone'>): Reply<'verifyPhone'> {
    await this.preferences.verifyPhone(caller.userId, body.code);
    return this.preferences.of(caller.userId);
  }

  @Serves('removePhone')
  async removePhone(@Input() { caller }: Call<'removePhone'>): Reply<'removePhone'> {
    await this.preferences.removePhone(caller.userId);
  }

  @Serves('addPushToken')
  async addPushToken(@Input() { caller, body }: Call<'addPushToken'>): Reply<'addPushToken'> {
    await this.preferences.addPushToken(caller.userId, body.token);
  }
}
