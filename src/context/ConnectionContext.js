import {onlineManager} from '@tanstack/react-query';
import {createContext, useContext, useEffect, useState} from 'react';
import {useAdapters} from './AdaptersContext';

const ConnectionContext = createContext(true);

/** Provides the network adapter's status to screens and to react-query, which refetches on reconnect. */
export const ConnectionProvider = ({children}) => {
  const {network} = useAdapters();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => network.subscribe(setIsOnline), [network]);
  useEffect(() => onlineManager.setOnline(isOnline), [isOnline]);
  return <ConnectionContext value={isOnline}>{children}</ConnectionContext>;
};

export const useIsOnline = () => useContext(ConnectionContext);
