import { Module } from '@nestjs/common';
import { ChartModule } from '../chart/chart.module';
import { MembersModule } from '../members/members.module';
import { GradesController } from './grades.controller';
import { GradesService } from './grades.service';

@Module({
  imports: [MembersModule, ChartModule],
  controllers: [GradesController],
  providers: [GradesService],
  exports: [GradesService],
})
export class StandardsModule {}
