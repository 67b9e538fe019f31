import { Controller } from '@nestjs/common';
import { Input, Serves, type Call, type Reply } from '../platform/http/call';
import { PolicyService } from './policy.service';

@Controller()
export class PolicyController {
  constructor(private readonly policy: PolicyService) {}

  @Serves('getPolicy')
  inForce(@Input() { caller }: Call<'getPolicy'>): Reply<'getPolicy'> {
    return this.policy.inForce(caller);
  }

  @Serves('publishPolicy')
  async publish(@Input() { caller, body, change }: Call<'publishPolicy'>): Reply<'publishPolicy'> {
    return this.policy.view(caller, Number(await change(() => this.policy.publish(caller, body))));
  }

  @Serves('markPolicyRead')
  markRead(@Input() { caller, body }: Call<'markPolicyRead'>) {
    return this.policy.markRead(caller, body.version);
  }

  @Serves('listPolicyVersions')
  list(@Input() { caller, query }: Call<'listPolicyVersions'>): Reply<'listPolicyVersions'> {
    return this.policy.list(caller, query);
  }

  @Serves('getPolicyVersion')
  view(@Input() { caller, params }: Call<'getPolicyVersion'>): Reply<'getPolicyVersion'> {
    return this.policy.view(caller, params.version);
  }
}
