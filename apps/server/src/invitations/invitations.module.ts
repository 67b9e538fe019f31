import { Module } from '@nestjs/common';
import { MembersModule } from '../members/members.module';
import { InvitationsController } from './invitations.controller';
import { InvitationsService } from './invitations.service';
import { InviteCodes } from './invite-codes';

@Module({
  imports: [MembersModule],
  controllers: [InvitationsController],
  providers: [InvitationsService, InviteCodes],
  exports: [InvitationsService, InviteCodes],
})
export class InvitationsModule {}
