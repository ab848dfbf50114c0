import { Injectable } from '@nestjs/common';
import type { AuthenticatedUser } from '../common/access/current-user.decorator';
import { AccountDeletedError } from './account-deleted.error';
import { AccountTransactions } from './account-transactions';
import { DeviceTokensRepository } from './device-tokens.repository';
import type { UpdateUserDto, UserDto } from './dto/user.dto';
import { UsersRepository } from './users.repository';

@Injectable()
export class UsersService {
  constructor(
    private readonly accountTransactions: AccountTransactions,
    private readonly usersRepository: UsersRepository,
    private readonly deviceTokensRepository: DeviceTokensRepository,
  ) {}

  async getUser(userId: string): Promise<UserDto> {
    const user = await this.usersRepository.findUser(userId);
    if (!user) {
      throw new AccountDeletedError();
    }
    return user;
  }

  updateUser(
    userId: string,
    { displayName, locale, remindersOn }: UpdateUserDto,
  ): Promise<UserDto> {
    return this.accountTransactions.runWrite(userId, (transaction) =>
      this.usersRepository.updateUser(transaction, userId, { displayName, locale, remindersOn }),
    );
  }

  registerDeviceToken(user: AuthenticatedUser, token: string, platform: string): Promise<void> {
    const deviceToken = { token, platform, userId: user.id, sessionId: user.sessionId };
    return this.accountTransactions.runWrite(user.id, (transaction) =>
      this.deviceTokensRepository.replaceDeviceToken(transaction, deviceToken),
    );
  }

  deleteDeviceToken(userId: string, token: string): Promise<void> {
    return this.accountTransactions.runWrite(userId, (transaction) =>
      this.deviceTokensRepository.deleteDeviceToken(transaction, userId, token),
    );
  }
}
