import { Module } from '@nestjs/common';
import { UsersModule } from '../users/users.module';
import { CreatorsController } from './creators.controller';
import { CreatorsRepository } from './creators.repository';
import { CreatorsService } from './creators.service';

@Module({
  imports: [UsersModule],
  controllers: [CreatorsController],
  providers: [CreatorsRepository, CreatorsService],
  exports: [CreatorsService],
})
export class CreatorsModule {}
