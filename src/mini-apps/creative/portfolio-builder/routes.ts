import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { LocalFile } from '@/services/files';
import type { Project } from './repository';
import type { Profile } from './schema';

export type PortfolioRoutes = {
  Portfolio: undefined;
  Preview: undefined;
  ProfileForm: { profile: Profile };
  ProjectForm: { project?: Project; initialFile?: LocalFile };
};

export type PortfolioScreenProps<Name extends keyof PortfolioRoutes> =
  NativeStackScreenProps<PortfolioRoutes, Name>;
