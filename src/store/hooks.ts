import {useSelector} from 'react-redux';
import type {AccountState} from './accountStore';

export const useAccountSelector = useSelector.withTypes<AccountState>();
