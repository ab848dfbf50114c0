import { Body, Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { ApiCreatedResponse, ApiNoContentResponse } from '@nestjs/swagger';
import { type AuthenticatedUser, CurrentUser } from '../common/access/current-user.decorator';
import { Roles } from '../common/access/roles.decorator';
import { UserRole } from '../common/enums';
import { UuidParam } from '../common/validation';
import { CreatedReportDto, ReportReviewDto, ResolveReportDto } from './dto/review-report.dto';
import { ReportsService } from './reports.service';

@Controller()
export class ReportsController {
  constructor(private readonly reportsService: ReportsService) {}

  @Post('reviews/:id/reports')
  @ApiCreatedResponse({ type: CreatedReportDto })
  reportReview(
    @CurrentUser() user: AuthenticatedUser,
    @UuidParam('id') reviewId: string,
    @Body() body: ReportReviewDto,
  ): Promise<CreatedReportDto> {
    return this.reportsService.reportReview(user.id, reviewId, body.reason);
  }

  @Roles(UserRole.Reviewer)
  @Post('review-queue/reports/:id/resolve')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  resolveReport(
    @CurrentUser() user: AuthenticatedUser,
    @UuidParam('id') reportId: string,
    @Body() body: ResolveReportDto,
  ): Promise<void> {
    return this.reportsService.resolveReport(user.id, reportId, body.action);
  }
}
