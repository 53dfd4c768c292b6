import { baseApi } from '@/store/base-api';
import * as repository from './repository';
import type { Portfolio, Project } from './repository';
import type { Profile } from './schema';

const TAGS = ['PortfolioPage'] as const;

export const portfolioApi = baseApi
  .enhanceEndpoints({ addTagTypes: TAGS })
  .injectEndpoints({
    endpoints: build => ({
      getPortfolioPage: build.query<Portfolio, void>({
        query: () => repository.getPortfolio,
        providesTags: TAGS,
      }),
      savePortfolioProfile: build.mutation<null, Profile>({
        query: profile => context => repository.saveProfile(context, profile),
        invalidatesTags: TAGS,
      }),
      savePortfolioProject: build.mutation<null, Project>({
        query: project => context => repository.saveProject(context, project),
        invalidatesTags: TAGS,
      }),
      deletePortfolioProject: build.mutation<Project, Project>({
        query: project => context => repository.deleteProject(context, project),
        invalidatesTags: TAGS,
      }),
      reorderPortfolioProjects: build.mutation<null, string[]>({
        query: ids => context => repository.reorderProjects(context, ids),
        invalidatesTags: TAGS,
      }),
    }),
  });
