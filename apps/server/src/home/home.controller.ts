import { Controller } from '@nestjs/common';
import { Input, Serves, type Call, type Reply } from '../platform/http/call';
import { HomeService } from './home.service';

@Controller()
export class HomeController {
  constructor(private readonly home: HomeService) {}

  @Serves('getHome')
  view(@Input() { caller }: Call<'getHome'>): Reply<'getHome'> {
    return this.home.view(caller);
  }
}
