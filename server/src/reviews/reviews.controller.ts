import { Body, Controller, Delete, Get, HttpCode, HttpStatus, Put, Query } from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { type AuthenticatedUser, CurrentUser } from '../common/access/current-user.decorator';
import { Public } from '../common/access/public.decorator';
import { PageQueryDto } from '../common/pagination/page-query.dto';
import { UuidParam } from '../common/validation';
import { ReviewDto, ReviewPageDto, WriteReviewDto } from './dto/review.dto';
import { ReviewsService } from './reviews.service';

@Controller()
export class ReviewsController {
  constructor(private readonly reviewsService: ReviewsService) {}

  @Public()
  @Get('plans/:id/reviews')
  @ApiOkResponse({ type: ReviewPageDto })
  listPlanReviews(
    @UuidParam('id') planId: string,
    @Query() query: PageQueryDto,
  ): Promise<ReviewPageDto> {
    return this.reviewsService.listPlanReviews(planId, query);
  }

  @Get('me/reviews')
  @ApiOkResponse({ type: ReviewPageDto, description: "All of the user's reviews, as one page." })
  async listMyReviews(@CurrentUser() user: AuthenticatedUser): Promise<ReviewPageDto> {
    return { items: await this.reviewsService.listUserReviews(user.id) };
  }

  @Get('plans/:id/reviews/me')
  @ApiOkResponse({ type: ReviewDto })
  getMyReview(
    @CurrentUser() user: AuthenticatedUser,
    @UuidParam('id') planId: string,
  ): Promise<ReviewDto> {
    return this.reviewsService.getReview({ userId: user.id, planId });
  }

  @Put('plans/:id/reviews/me')
  @ApiOkResponse({ type: ReviewDto })
  writeMyReview(
    @CurrentUser() user: AuthenticatedUser,
    @UuidParam('id') planId: string,
    @Body() body: WriteReviewDto,
  ): Promise<ReviewDto> {
    return this.reviewsService.writeReview({ userId: user.id, planId }, body);
  }

  @Delete('plans/:id/reviews/me')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  deleteMyReview(
    @CurrentUser() user: AuthenticatedUser,
    @UuidParam('id') planId: string,
  ): Promise<void> {
    return this.reviewsService.deleteReview({ userId: user.id, planId });
  }
}
