import type {NativeStackScreenProps} from '@react-navigation/native-stack';

export type SignInParams = {
  Welcome: undefined;
  Email: undefined;
  Code: {email: string};
};

export type SignInScreenProps<Name extends keyof SignInParams> = NativeStackScreenProps<
  SignInParams,
  Name
>;
