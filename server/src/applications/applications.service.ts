import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { UserRole } from '../common/enums';
import { ApiError } from '../common/errors/api-error';
import { ErrorCode } from '../common/errors/error-code';
import { CreatorsService } from '../creators/creators.service';
import type { Queryable } from '../database/queryable';
import { AccountTransactions } from '../users/account-transactions';
import { UsersRepository } from '../users/users.repository';
import { ApplicationStatus } from './application-status';
import {
  type Application,
  type ApplicationDecision,
  ApplicationsRepository,
} from './applications.repository';
import type { ApplicationDto } from './dto/application.dto';
import type { CreateApplicationDto } from './dto/create-application.dto';

@Injectable()
export class ApplicationsService {
  constructor(
    private readonly applicationsRepository: ApplicationsRepository,
    private readonly creatorsService: CreatorsService,
    private readonly usersRepository: UsersRepository,
    private readonly accountTransactions: AccountTransactions,
    private readonly clock: Clock,
  ) {}

  createApplication(userId: string, input: CreateApplicationDto): Promise<ApplicationDto> {
    return this.accountTransactions.runWrite(userId, async (transaction, user) => {
      // An earlier application may have been approved since the guard read the role.
      if (user.role !== UserRole.Member) {
        throw new ApiError(ErrorCode.FORBIDDEN, `role (${user.role}) must be member`);
      }
      await this.usersRepository.updateUser(transaction, userId, {
        displayName: user.displayName ?? input.name,
      });

      const application = await this.applicationsRepository.insertApplication(
        transaction,
        userId,
        { ...input, links: [...new Set(input.links)] },
        this.clock.getCurrentTime(),
      );
      if (!application) {
        throw new ApiError(
          ErrorCode.APPLICATION_ALREADY_PENDING,
          'The user has a pending application',
        );
      }
      return toApplicationDto(application);
    });
  }

  async getLatestApplication(userId: string): Promise<ApplicationDto> {
    const application = await this.applicationsRepository.findLatestApplication(userId);
    if (!application) throw new ApiError(ErrorCode.NOT_FOUND, 'The user has no application');
    return toApplicationDto(application);
  }

  async listPendingApplications(): Promise<ApplicationDto[]> {
    return (await this.applicationsRepository.listPendingApplications()).map(toApplicationDto);
  }

  async approveApplication(id: string, reviewerId: string): Promise<void> {
    await this.accountTransactions.runWrite(reviewerId, async (transaction) => {
      const decision = { status: ApplicationStatus.Approved, reason: null, reviewerId };
      const { userId, name, links, areaFocus } = await this.recordDecision(
        transaction,
        id,
        decision,
      );
      await this.creatorsService.promoteToCreator(transaction, {
        userId,
        displayName: name,
        socialLinks: links,
        areaFocus,
      });
    });
  }

  async rejectApplication(id: string, reviewerId: string, reason: string): Promise<void> {
    const decision = { status: ApplicationStatus.Rejected, reason, reviewerId };
    await this.accountTransactions.runWrite(reviewerId, (transaction) =>
      this.recordDecision(transaction, id, decision),
    );
  }

  private async recordDecision(
    transaction: Queryable,
    id: string,
    decision: ApplicationDecision,
  ): Promise<Application> {
    const application = await this.applicationsRepository.lockApplication(transaction, id);
    if (!application) throw new ApiError(ErrorCode.NOT_FOUND, `Application ${id} does not exist`);
    if (application.status !== ApplicationStatus.Pending) {
      throw new ApiError(
        ErrorCode.ALREADY_DECIDED,
        `Application ${id} is already ${application.status}`,
      );
    }
    const now = this.clock.getCurrentTime();
    await this.applicationsRepository.recordDecision(transaction, id, decision, now);
    return application;
  }
}

function toApplicationDto(application: Application): ApplicationDto {
  const { id, name, links, pitch, areaFocus, status, reason, createdAt } = application;
  return { id, name, links, pitch, areaFocus, status, reason, createdAt: createdAt.toISOString() };
}
