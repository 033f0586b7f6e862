import { Component, type PropsWithChildren } from 'react'
import { TroubleScreen } from '@/screens/Trouble'

export class CrashBoundary extends Component<PropsWithChildren, { crashed: boolean }> {
  override state = { crashed: false }

  static getDerivedStateFromError() {
    return { crashed: true }
  }

  override render() {
    return this.state.crashed ? (
      <TroubleScreen trouble='crash' onRetry={() => this.setState({ crashed: false })} />
    ) : (
      this.props.children
    )
  }
}
